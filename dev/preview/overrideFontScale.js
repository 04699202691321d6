import { Dimensions } from 'react-native';

/**
 * Makes useWindowDimensions report `fontScale`, which react-native-web fixes at 1, until the window
 * is resized. Text does not grow by itself; scripts/screenshots/scaleText.js enlarges it.
 */
export function overrideFontScale(fontScale) {
  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => ({ ...getDimensions(name), fontScale });
}
