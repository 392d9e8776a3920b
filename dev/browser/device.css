html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

[data-text-scaled] {
  font-size: var(--scaled-font-size) !important;
  line-height: var(--scaled-line-height) !important;
}

body[dir='rtl'] [data-unmirrored-alignment='start'],
body[dir='rtl'] [data-unmirrored-alignment='left'] {
  text-align: right !important;
}

body[dir='rtl'] [data-unmirrored-alignment='right'] {
  text-align: left !important;
}

/* A phone swaps `left` for `right`, which mirrors the cells of a FlashList grid. */
body[dir='rtl']
  [style*='flex-direction:'][style*='position: absolute'][style*=' left:'] {
  &,
  :has(> &) {
    scale: -1 1;
  }
}

/* A page cannot set env(safe-area-inset-*), so padding that uses it is overridden. */
[style*='safe-area-inset-top'] {
  padding-top: var(--inset-top, env(safe-area-inset-top)) !important;
  padding-bottom: var(--inset-bottom, env(safe-area-inset-bottom)) !important;
}

/*
 * Navigators hide an inactive screen with `display: none`, in which FlashList measures every
 * row as 0 and mounts them all. This keeps the screen's layout, as a phone does.
 */
[style*='display: none']:is([aria-hidden], :has(> [aria-hidden])) {
  display: flex !important;
  content-visibility: hidden;
  clip-path: inset(50%);
}

/* Android's own ripple follows the system's animation setting. Paper's web ripple does not. */
@media (prefers-reduced-motion: reduce) {
  [data-paper-ripple] {
    display: none;
  }
}

.date-time-field {
  box-sizing: border-box;
  max-width: 100%;
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: 8px;
  background: light-dark(#eef0ff, #282c52);
  font:
    16px Roboto,
    system-ui,
    sans-serif;
}
