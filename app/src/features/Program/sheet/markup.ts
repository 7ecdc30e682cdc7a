/** Markup whose text has been escaped. */
export type Markup = { source: string };

type Content = string | number | false | undefined | Markup | readonly Content[];

function serializeContent(content: Content): string {
  if (content === undefined || content === false) return "";
  if (typeof content !== "object")
    return String(content).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
  return "source" in content ? content.source : content.map(serializeContent).join("");
}

/** A template tag that escapes every interpolated string. */
export function html(literals: TemplateStringsArray, ...contents: Content[]): Markup {
  return {
    source: literals.map((literal, index) => literal + serializeContent(contents[index])).join(""),
  };
}
