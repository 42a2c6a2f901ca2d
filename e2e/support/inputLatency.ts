import type { Page } from '@playwright/test';

/** Runs in the page. Sets `inputLatencyMs` to a promise of the time from the last input to the frame that shows `text`. */
function observeNextInput(text: string) {
  const listeners = new AbortController();
  let inputTimeMs: number | undefined;

  function isTextShown() {
    const elements = [...document.querySelectorAll(`[aria-label*="${text}"]`)];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      if (walker.currentNode.nodeValue.includes(text)) elements.push(walker.currentNode.parentElement);
    }
    return elements.some((element) => !element.closest('[aria-hidden=true]') && element.checkVisibility());
  }

  async function waitForText() {
    const timeoutSignal = AbortSignal.timeout(20_000);
    while (inputTimeMs === undefined || !isTextShown()) {
      if (timeoutSignal.aborted) throw new Error(`text "${text}" did not show after the input`);
      await new Promise(requestAnimationFrame);
    }
    // A task posted from an animation frame runs after that frame's layout and paint.
    await scheduler.postTask(() => listeners.abort(), { priority: 'user-blocking' });
    return performance.now() - inputTimeMs;
  }

  if (isTextShown()) throw new Error(`text "${text}" is already shown before the input`);
  for (const eventType of ['pointermove', 'pointerup', 'keydown']) {
    addEventListener(eventType, (event) => (inputTimeMs = event.timeStamp), {
      capture: true,
      signal: listeners.signal,
    });
  }
  globalThis.inputLatencyMs = waitForText();
}

/** Resolves once the DOM has not changed for a while, so that one step's deferred rendering is not timed in the next. */
export function waitForStableDom(page: Page) {
  return page.evaluate(async () => {
    const STABLE_DURATION_MS = 200;
    let hasChanged = true;
    const observer = new MutationObserver(() => (hasChanged = true));
    observer.observe(document, { childList: true, subtree: true });
    while (hasChanged) {
      hasChanged = false;
      await new Promise((resolve) => setTimeout(resolve, STABLE_DURATION_MS));
      await new Promise((resolve) => requestIdleCallback(resolve));
    }
    observer.disconnect();
  });
}

/** Times inside the page, because Playwright's round trips and polling take longer than what is measured. */
export async function measureInputLatencyMs(page: Page, sendInput: () => Promise<void>, expectedText: string) {
  await waitForStableDom(page);
  await page.evaluate(observeNextInput, expectedText);
  await sendInput();
  return page.evaluate<number>(() => globalThis.inputLatencyMs);
}
