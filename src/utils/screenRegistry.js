let screens = [];

/** Registers the areas' `screens`, which only the navigation layer may import. */
export function registerScreens(definitions) {
  screens = definitions;
}

export const findScreen = screenName =>
  screens.find(({ name }) => name === screenName);

/** The lists that show a record of `entity` in their pane. */
export function listPaneOwners(entity) {
  const screenName = getRecordScreen(entity);
  return screens.filter(({ pane }) => pane && pane === screenName);
}

/** The name of the screen that shows one record of `entity`, or undefined. */
export const getRecordScreen = entity =>
  entity && screens.find(({ detailOf }) => detailOf === entity)?.name;
