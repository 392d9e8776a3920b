import {
  AccessibilityInfo,
  Dimensions,
  I18nManager,
  PixelRatio,
} from 'react-native';
import {
  getCurrencies,
  getLocales,
  uses24HourClock,
} from 'react-native-localize';
import type {
  Preferences,
  SystemPreferences,
} from '../services/SystemPreferences';
import { Emitter } from '../utils/Emitter';
import NativeClock from './specs/NativeClock';

const DEFAULT_LOCALE = 'en-US';
const DEFAULT_CURRENCY = 'USD';

export function createSystemPreferences(): SystemPreferences {
  const changes = new Emitter();
  let isScreenReaderEnabled = false;
  let isReduceMotionEnabled = false;

  function setScreenReaderEnabled(isEnabled: boolean): void {
    isScreenReaderEnabled = isEnabled;
    changes.notifyListeners();
  }

  function setReduceMotionEnabled(isEnabled: boolean): void {
    isReduceMotionEnabled = isEnabled;
    changes.notifyListeners();
  }

  function getPreferences(): Preferences {
    return {
      locale: getLocales()[0]?.languageTag ?? DEFAULT_LOCALE,
      currency: getCurrencies()[0] ?? DEFAULT_CURRENCY,
      uses24HourClock: uses24HourClock(),
      firstWeekday: NativeClock.getFirstWeekday(),
      isRightToLeft: I18nManager.isRTL,
      fontScale: PixelRatio.getFontScale(),
      isScreenReaderEnabled,
      isReduceMotionEnabled,
    };
  }

  AccessibilityInfo.isScreenReaderEnabled().then(setScreenReaderEnabled);
  AccessibilityInfo.addEventListener(
    'screenReaderChanged',
    setScreenReaderEnabled,
  );
  AccessibilityInfo.isReduceMotionEnabled().then(setReduceMotionEnabled);
  AccessibilityInfo.addEventListener(
    'reduceMotionChanged',
    setReduceMotionEnabled,
  );
  Dimensions.addEventListener('change', () => changes.notifyListeners());

  return {
    getPreferences,
    subscribe: listener => changes.subscribe(listener),
  };
}
