/** Moves focus to a sheet's title, and names the dialog around it, which the sheet library leaves nameless. */
export function focusSheetTitle(heading, title) {
  heading.closest('[aria-modal]').setAttribute('aria-label', title);
  heading.tabIndex = -1;
  heading.focus({ preventScroll: true });
}
