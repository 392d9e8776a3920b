import type { BrowserServices } from '../browser/Device';

/** What the system does when a reminder or a widget is tapped. */
export function openHome({ homeLink, lifecycle }: BrowserServices): void {
  lifecycle.setForeground(true);
  homeLink.notifyListeners();
}
