export const DETAIL_SEPARATOR = " · ";

/** Joins the present items of a subtitle: `Mild steel · 2.00 mm`. */
export function joinDetails(...details: (string | false | undefined)[]): string {
  return details.filter(Boolean).join(DETAIL_SEPARATOR);
}
