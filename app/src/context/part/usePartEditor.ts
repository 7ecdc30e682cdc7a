import { useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";

import type { StoredPart } from "../../services/shop/partService";
import { useErrorSnackbar } from "../useErrorText";
import { usePart } from "../useRecords";
import { useShop } from "../useShop";
import { storeLastSheet } from "./lastSheet";
import { toDraft, toPartContent, type DraftContent, type PartContent } from "./partContent";
import { toPartRecord, type SizingInput } from "./sizedPart";

const DRAFT_DELAY_MS = 300;

export type PartEditor = {
  content: PartContent;
  /** True while `content` has changes that are not in the part's record. */
  isDraft: boolean;
  /** Applies changes at once and keeps them in a draft, so a half-typed number is never synced. */
  editContent(getChanges: (content: PartContent) => Partial<PartContent>): void;
  /** Turns a complete draft into the part's record. Leaving a step or the app calls it. */
  commitContent(): void;
};

export function usePartEditor(stored: StoredPart<DraftContent>, input: SizingInput): PartEditor {
  const { partId } = input;
  const { t } = useTranslation();
  const shop = useShop();
  const showError = useErrorSnackbar();
  const { refetch } = usePart(partId);
  const storedContent = useMemo(() => toPartContent(stored, t("part.defaultName")), [stored, t]);
  // Edited content hides the stored content until it is committed, so a pull never replaces it.
  const [editedContent, setEditedContent] = useState<PartContent>();
  const editedContentRef = useRef(editedContent);
  const draftTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const saveDraft = useCallback(
    (content: PartContent) =>
      content.flanges.length === 0 && content.version === undefined
        ? shop.parts.discardDraft(partId)
        : shop.parts.saveDraft(toDraft(partId, content)),
    [shop, partId],
  );

  const editContent = useCallback<PartEditor["editContent"]>(
    (getChanges) => {
      const previousContent = editedContentRef.current ?? storedContent;
      const content = { ...previousContent, ...getChanges(previousContent) };
      editedContentRef.current = content;
      setEditedContent(content);
      clearTimeout(draftTimerRef.current);
      draftTimerRef.current = setTimeout(() => saveDraft(content).catch(showError), DRAFT_DELAY_MS);
    },
    [storedContent, saveDraft, showError],
  );

  async function saveContent(): Promise<void> {
    clearTimeout(draftTimerRef.current);
    const content = editedContentRef.current;
    const record = (content ?? stored.draft) && toPartRecord(content ?? storedContent, input);
    if (!record) return content && saveDraft(content);

    await shop.records.save("parts", record);
    await storeLastSheet(shop, record);
    await refetch({ throwOnError: true });
    if (editedContentRef.current !== content) return;
    editedContentRef.current = undefined;
    setEditedContent(undefined);
  }

  function commitContent(): void {
    saveContent().catch(showError);
  }

  const commitInBackground = useEffectEvent(commitContent);
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state !== "active") commitInBackground();
    });
    return () => subscription.remove();
  }, []);

  return {
    content: editedContent ?? storedContent,
    isDraft: editedContent !== undefined || stored.draft !== undefined,
    editContent,
    commitContent,
  };
}
