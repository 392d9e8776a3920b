import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';
import { enableScreens } from 'react-native-screens';
import { activateOnSpace } from './activateOnSpace';
import './device.css';
import { orderFocusByPosition } from './focusOrder';
import { ignoreNativeDriverWarning } from './ignoreNativeDriverWarning';
import { ICON_FONT_FAMILY } from './textScale';

/** Gives the page what a phone provides. Call it once, however often the app is installed. */
export async function preparePage(): Promise<void> {
  document.addEventListener('keydown', activateOnSpace);
  // On by default only on phones. Without it, hidden tabs stay in the focus order.
  enableScreens();
  orderFocusByPosition();
  ignoreNativeDriverWarning();
  const font = new FontFace(ICON_FONT_FAMILY, `url(${iconFontUrl})`);
  document.fonts.add(await font.load());
}
