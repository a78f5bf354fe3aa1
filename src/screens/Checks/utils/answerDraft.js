// The form keeps answers by item id, which is also how the server names a rejected one.

export const getDraftKey = task => `checkTask:${task.id}`;

export const listDraftAnswers = ({ items }, { answers }) =>
  items.map(({ id }) => ({ itemId: id, ...answers[id] }));
