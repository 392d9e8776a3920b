import type { OpenOptions } from '../../support/AppDriver';
import type { Step } from './steps';

/** One state of a screen, sheet or dialog, and how to reach it from a launch. */
export interface View {
  name: string;
  launch?: OpenOptions;
  steps?: Step[];
  /** Text that shows once the view has been reached. */
  expectedText: string | RegExp;
  /** For a sheet or dialog: the button that has the focus after Escape. */
  openerName?: string | RegExp;
  /** Checked in a tall window, so that the rows below a long header are mounted. */
  isTall?: boolean;
}
