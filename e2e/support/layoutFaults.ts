/** Runs in the page, so it can use nothing outside itself. Lists the text that cannot be read whole, and why. */
export function layoutFaults(): string[] {
  /** Glyphs overhang their lines a little. */
  const SLACK = 3;
  /** The share of the window that headers, footers and the menu must leave to the content. */
  const LEAST_ROOM = 0.3;

  const faults = new Set<string>();
  const top = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const isShown = (element: Element) => element.checkVisibility({ visibilityProperty: true, opacityProperty: true });
  const isCutShort = (text: Element) => text.scrollWidth > text.clientWidth || text.scrollHeight > text.clientHeight;
  const scrolls = (overflow: string) => overflow === 'auto' || overflow === 'scroll';
  const outAcross = (a: DOMRect, box: DOMRect) => a.left < box.left - SLACK || a.right > box.right + SLACK;
  const outDown = (a: DOMRect, box: DOMRect) => a.top < box.top - SLACK || a.bottom > box.bottom + SLACK;

  function linesOf(node: Node, from = 0, to = node.textContent!.length): DOMRect[] {
    const range = new Range();
    range.setStart(node, from);
    range.setEnd(node, to);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  const words = (node: Node, pattern: RegExp) =>
    [...node.textContent!.matchAll(pattern)].map(({ 0: word, index }) => ({
      word,
      lines: linesOf(node, index, index + word.length),
    }));

  /** Every box around the text must hold it, up to one that scrolls that way. */
  function escapes(owner: Element, lines: DOMRect[]): boolean {
    let [across, down] = [true, true];
    for (let box: Element | null = owner; box; box = box.parentElement) {
      const { overflowX, overflowY, backgroundColor } = getComputedStyle(box);
      across &&= !scrolls(overflowX);
      down &&= !scrolls(overflowY);
      if (overflowX === 'visible' && backgroundColor === 'rgba(0, 0, 0, 0)') continue;
      const edges = box.getBoundingClientRect();
      if (lines.some((line) => (across && outAcross(line, edges)) || (down && outDown(line, edges)))) return true;
    }
    return false;
  }

  /** What the text moves with. Text in different layers may pass over each other. */
  function layerOf(element: Element): Element {
    const { overflowY, pointerEvents, position } = getComputedStyle(element);
    const isLayer = scrolls(overflowY) || (position === 'absolute' && pointerEvents === 'none');
    return isLayer || !element.parentElement ? element : layerOf(element.parentElement);
  }

  const overlap = (a: DOMRect, b: DOMRect) =>
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > SLACK &&
    Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > 2 * SLACK;

  const seen: { text: string; lines: DOMRect[]; layer: Element }[] = [];
  const walker = document.createTreeWalker(top, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const [owner, text] = [node.parentElement!, node.textContent!.trim()];
    // The plan pans and zooms, so its labels do pass its edges.
    if (!text || !isShown(owner) || owner.closest('[aria-hidden=true], [aria-label="Floor plan"], textarea')) continue;

    // A compact row cuts its words short, and a tap shows them whole.
    if (owner.closest('[data-testid=incoming-ping] [aria-expanded=false]') && isCutShort(owner)) continue;

    const lines = words(node, /\S+/g).flatMap((word) => word.lines);
    if (escapes(owner, lines)) faults.add(`Clipped: ${text}`);
    // An address may be wider than any screen, and has to break somewhere. Japanese breaks anywhere.
    for (const { word, lines: parts } of /@|:\/\/|[\p{sc=Han}\p{sc=Hira}\p{sc=Kana}]/u.test(text)
      ? []
      : words(node, /[\p{L}\d$.,]+/gu)) {
      if (parts.some((part) => part.top > parts[0]!.top + SLACK)) faults.add(`Broken word: ${word} in ${text}`);
    }
    const layer = layerOf(owner);
    for (const other of seen) {
      const collides = other.layer === layer && other.lines.some((a) => lines.some((b) => overlap(a, b)));
      if (collides) faults.add(`Overlap: ${other.text} and ${text}`);
    }
    seen.push({ text, lines, layer });
  }

  if (document.documentElement.scrollWidth > innerWidth) faults.add('The page scrolls sideways');

  const shown = (selector: string) => [...top.querySelectorAll(selector)].filter(isShown);
  for (const control of shown('[role=button], [role=radio], [role=checkbox], [role=tab], [role=link], input')) {
    if (control.closest('[aria-hidden=true], [aria-label="Floor plan"]')) continue;
    const name = control.ariaLabel ?? control.textContent;
    if (escapes(control.parentElement!, [control.getBoundingClientRect()])) faults.add(`Control cut off: ${name}`);
  }

  const ruler = document.createElement('canvas').getContext('2d')!;
  for (const field of shown('input[placeholder]') as HTMLInputElement[]) {
    const { fontSize, fontFamily, paddingRight } = getComputedStyle(field);
    ruler.font = `${fontSize} ${fontFamily}`;
    const words = field.value || field.placeholder;
    const spare = field.clientWidth - parseFloat(paddingRight) - ruler.measureText(words).width;
    if (spare < -SLACK) faults.add(`Too wide for its field: ${words}`);
  }

  const floor = shown('[role=navigation]')[0]?.parentElement?.getBoundingClientRect().top ?? innerHeight;
  const rooms = shown('[role=main] *')
    .filter((area) => scrolls(getComputedStyle(area).overflowY) || area.ariaLabel === 'Floor plan')
    .map((area) => area.getBoundingClientRect());
  const room =
    Math.min(floor, Math.max(...rooms.map((area) => area.bottom))) - Math.min(...rooms.map((area) => area.top));
  if (rooms.length > 0 && room < LEAST_ROOM * innerHeight) faults.add(`Only ${Math.round(room)} px left for content`);

  return [...faults];
}
