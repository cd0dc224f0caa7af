const FIELDS = 'input, textarea, select, button, a[href], [tabindex]';

export const findFocused = () => document.activeElement;

function keepTabInside(dialog: HTMLElement, event: KeyboardEvent) {
  const stops = [...dialog.querySelectorAll<HTMLElement>(FIELDS)].filter(
    stop => stop.tabIndex >= 0 && !stop.matches(':disabled'),
  );
  if (event.shiftKey) {
    stops.reverse();
  }
  const focused = findFocused();
  const atEnd = focused === stops.at(-1);
  if (atEnd || focused === dialog || !dialog.contains(focused)) {
    event.preventDefault();
    stops[0]?.focus();
  }
}

export function holdFocus(
  dialog: HTMLElement,
  before: Element | null,
  onBack: () => void,
) {
  const hasFocus = () => dialog.contains(findFocused());
  const opener = (hasFocus() ? before : findFocused()) as HTMLElement | null;
  if (!hasFocus()) {
    dialog.tabIndex = -1;
    dialog.focus({preventScroll: true});
  }
  function onKey(event: KeyboardEvent) {
    if (event.key === 'Tab') {
      keepTabInside(dialog, event);
    } else if (event.key === 'Escape' && !event.repeat) {
      onBack();
    }
  }
  document.addEventListener('keydown', onKey, true);
  return () => {
    document.removeEventListener('keydown', onKey, true);
    if (hasFocus() || findFocused() === document.body) {
      opener?.focus({preventScroll: true});
    }
  };
}
