import type { AddressParameters } from '../browser/parameters';

/** In points. */
export interface WindowPreset {
  readonly width: number;
  readonly height: number;
  readonly insetTop: number;
  readonly insetBottom: number;
  readonly cornerRadius: number;
}

export const WINDOW_PRESETS: Readonly<
  Record<AddressParameters['window'], WindowPreset>
> = {
  small: {
    width: 320,
    height: 568,
    insetTop: 20,
    insetBottom: 0,
    cornerRadius: 12,
  },
  phone: {
    width: 390,
    height: 844,
    insetTop: 47,
    insetBottom: 34,
    cornerRadius: 46,
  },
  tablet: {
    width: 820,
    height: 1180,
    insetTop: 24,
    insetBottom: 20,
    cornerRadius: 18,
  },
  wide: {
    width: 1280,
    height: 720,
    insetTop: 0,
    insetBottom: 0,
    cornerRadius: 28,
  },
};
