/** Runs in the page. Gives `{fault, text}` for each text that does not fit where it stands. */
export function misfitText() {
  const { document, getComputedStyle, NodeFilter } = globalThis;
  const SLACK = 1.5;
  const COVERED_TAB = '[aria-hidden=true]:has(button)';
  // Anything longer, such as a UPI ID, may have to break.
  const WORDS = /(?<![^\s])[\p{L}\p{M}\p{N}₹,.]{2,16}(?![^\s])/gu;

  const isCutShort = element =>
    getComputedStyle(element).overflowX !== 'visible' &&
    (element.scrollWidth > element.clientWidth ||
      // Devanagari's marks reach a little past their line.
      element.scrollHeight > element.clientHeight + 8);

  /** Whether it leaves the card, button or screen around it, in a direction that does not scroll. */
  function spills(element) {
    const own = element.getBoundingClientRect();
    let [across, down] = [true, true];
    for (let box = element.parentElement; box; box = box.parentElement) {
      const { overflowX, overflowY, backgroundColor } = getComputedStyle(box);
      across &&= overflowX !== 'auto';
      down &&= overflowY !== 'auto';
      if (overflowX !== 'visible' || backgroundColor !== 'rgba(0, 0, 0, 0)') {
        const { left, right, top, bottom } = box.getBoundingClientRect();
        if (
          (across && Math.max(left - own.left, own.right - right) > SLACK) ||
          (down && Math.max(top - own.top, own.bottom - bottom) > SLACK)
        ) {
          return true;
        }
      }
    }
    return false;
  }

  function breaksAWord(element) {
    const texts = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    while (texts.nextNode()) {
      for (const word of texts.currentNode.data.matchAll(WORDS)) {
        range.setStart(texts.currentNode, word.index);
        range.setEnd(texts.currentNode, word.index + word[0].length);
        const pieces = [...range.getClientRects()].filter(({ width }) => width);
        if (pieces.some(({ top }) => top > pieces[0].top + SLACK)) {
          return true;
        }
      }
    }
    return false;
  }

  const FAULTS = {
    'cut short': isCutShort,
    'out of its box': spills,
    'broken within a word': breaksAWord,
  };
  // react-native-web gives each outermost Text a direction.
  return [...document.querySelectorAll('[dir=auto]:not(input, textarea)')]
    .filter(
      element =>
        element.checkVisibility({ opacityProperty: true }) &&
        !element.closest(COVERED_TAB) &&
        /[\p{L}\p{N}]/u.test(element.textContent),
    )
    .flatMap(element => {
      const fault = Object.keys(FAULTS).find(name => FAULTS[name](element));
      return fault ? { fault, text: element.textContent } : [];
    });
}
