let screens = [];

/** Registers the areas' `screens`, which only the navigation layer may import. */
export function registerScreens(definitions) {
  screens = definitions;
}

export const findScreen = screenName =>
  screens.find(({ name }) => name === screenName);

/** The name of the screen that shows one record of `entity`, or undefined. */
export const getRecordScreen = entity =>
  entity && screens.find(({ detailOf }) => detailOf === entity)?.name;
