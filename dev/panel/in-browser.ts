/** The panel page's script. It is sent as text, so it can use nothing from outside itself. */
export function runInBrowser(): void {
  let [lastAsked, lastDrawn] = [0, 0];

  async function refresh() {
    const turn = ++lastAsked;
    const response = await fetch('/');
    const fresh = new DOMParser().parseFromString(await response.text(), 'text/html');
    if (turn < lastDrawn) return;
    lastDrawn = turn;
    for (const shown of document.querySelectorAll('[data-live]')) {
      const latest = fresh.getElementById(shown.id);
      if (latest && !latest.isEqualNode(shown)) shown.replaceWith(latest);
    }
  }

  async function send(form: HTMLFormElement, submitter: HTMLElement | null) {
    const output =
      form.querySelector('output') ?? form.appendChild(document.createElement('output'));
    output.textContent = 'Working…';
    const fields = [...new FormData(form, submitter)] as string[][];
    const response = await fetch(form.action, {
      method: 'POST',
      body: new URLSearchParams(fields),
    });
    if (response.ok) await fetch('/settle', { method: 'POST' });
    // First, so that nothing moves under the pointer once the outcome shows.
    await refresh();
    output.className = response.ok ? '' : 'error';
    output.textContent = (await response.json()).message;
  }

  document.addEventListener('submit', (event) => {
    event.preventDefault();
    void send(event.target as HTMLFormElement, event.submitter);
  });
  setInterval(() => void refresh(), 2000);
}
