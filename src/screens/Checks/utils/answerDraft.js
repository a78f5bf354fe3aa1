// The form keeps answers by item id, which is also how the server names a rejected one.

const DRAFT_KEY_PREFIX = 'checkTask:';

export const getDraftKey = taskId => DRAFT_KEY_PREFIX + taskId;

export const listDraftTaskIds = drafts =>
  drafts
    .listKeys()
    .filter(key => key.startsWith(DRAFT_KEY_PREFIX))
    .map(key => key.slice(DRAFT_KEY_PREFIX.length));

export const listDraftAnswers = ({ items }, { answers }) =>
  items.map(({ id }) => ({ itemId: id, ...answers[id] }));
