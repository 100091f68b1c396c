// Checks and changes that run inside the page, so each may use nothing from outside itself.

/** Lists the targets under 44 points, and the texts that stick out of what holds them. */
export function layoutFaults() {
  const isShown = (part) => part.checkVisibility() && !part.closest("[aria-hidden=true], [inert]");
  const nameOf = (part) => part.getAttribute("aria-label") ?? part.textContent;
  const sticksOut = (part, holder = part.parentElement) => {
    if (!holder || /auto|scroll/.test(getComputedStyle(holder).overflowX)) return false;
    const [inner, outer] = [part.getBoundingClientRect(), holder.getBoundingClientRect()];
    return (outer.width > 0 && inner.right > outer.right + 1) || sticksOut(part, holder.parentElement);
  };
  const targets = "button, a, input, textarea, [role=radio], [role=checkbox], [role=combobox], [role=tab]";
  return [...document.querySelectorAll(`${targets}, [dir]`)].filter(isShown).flatMap((part) => {
    const { width, height } = part.getBoundingClientRect();
    if (part.matches(targets) && Math.min(width, height) < 43.5)
      return [`small: ${nameOf(part)} ${width} x ${height}`];
    return !part.closest("[role=tab]") && sticksOut(part) ? [`clipped: ${nameOf(part)}`] : [];
  });
}

/** Makes text half as large again, as a phone's setting does. Icons and tab labels do not follow that setting. */
export function enlargeText() {
  const enlarge = () => {
    for (const part of document.querySelectorAll("[dir]:not([data-large]), input:not([data-large])")) {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(part);
      part.dataset.large = "";
      if (!fontFamily.includes("Inter") || part.closest("[role=tab]")) continue;
      Object.assign(part.style, {
        fontSize: `calc(${fontSize} * 1.5)`,
        lineHeight: `calc(${lineHeight} * 1.5)`,
      });
    }
  };
  new MutationObserver(enlarge).observe(document, { childList: true, subtree: true });
}

/** Puts an accent after each letter of the app's catalogue, as it is loaded. Any other text stays plain. */
export function usePseudoLocale() {
  const accented = (message) => {
    if (typeof message === "string") return message.replace(/[a-z]/gi, "$&\u0301");
    return message.map((part) => {
      if (typeof part === "string") return accented(part);
      const [name, kind, forms] = part;
      return forms
        ? [
            name,
            kind,
            Object.fromEntries(
              Object.entries(forms).map(([form, text]) => [form, text?.length ? accented(text) : text]),
            ),
          ]
        : part;
    });
  };
  const { parse } = JSON;
  JSON.parse = (text, reviver) => {
    const parsed = parse(text, reviver);
    if (!String(text).includes('["Add your first asset"]')) return parsed;
    return Object.fromEntries(Object.entries(parsed).map(([id, message]) => [id, accented(message)]));
  };
}

/** The words on the screen, and those read aloud, that have no accents. */
export function plainWords() {
  const labels = [...document.querySelectorAll("[aria-label], [placeholder]")].flatMap((part) => [
    part.ariaLabel,
    part.placeholder,
  ]);
  return [document.querySelector("#root").innerText, ...labels].join(" ").match(/[a-z]{3,}/gi) ?? [];
}

/**
 * Playwright clicks faster than anyone could, which the app would take for double taps. So each single click of the
 * mouse is dated a second later, as if a person had paused before it. Touches and double clicks keep their pace.
 */
export function pauseBeforeClicks() {
  let paused = 0;
  document.addEventListener(
    "click",
    (event) => {
      if (event.pointerType === "mouse" && event.detail === 1) paused += 1000;
      Object.defineProperty(event, "timeStamp", { value: event.timeStamp + paused, configurable: true });
    },
    { capture: true },
  );
}

/** Playwright's clock dates an event when it is first read. A tap keeps the time of its touch, as it does for users. */
export function keepTouchTimes() {
  const browsersOwn = Object.getOwnPropertyDescriptor(Event.prototype, "timeStamp");
  Object.defineProperty(PointerEvent.prototype, "timeStamp", browsersOwn);
}

/** On a busy machine a rising dialog can move between a click's press and its release. */
export function holdDialogsStill() {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync("[role=dialog] { transform: none !important }");
  document.adoptedStyleSheets.push(sheet);
}

/** Lists each notification in `window.notified`, where the browser would show it. */
export function recordNotifications() {
  window.notified = [];
  window.Notification = class {
    static permission = "granted";
    constructor(title, { body }) {
      window.notified.push(`${title}: ${body}`);
      window.lastNotification = this;
    }
  };
}
