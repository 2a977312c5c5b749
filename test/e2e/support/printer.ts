/** Takes the place of the print dialog in each frame as it loads. A job is its title and how many `counted` it has. */
export const catchPrinting = (page, counted) =>
  page.evaluateHandle((selector) => {
    const state = { jobs: [], broken: false };
    const intercept = ({ target: frame }) => {
      if (!frame.contentWindow) return;
      frame.contentWindow.print = () => {
        if (state.broken) throw new Error('No printer');
        const paper = frame.contentDocument;
        state.jobs.push([
          paper.querySelector('h1').textContent,
          paper.querySelectorAll(selector).length,
        ]);
      };
    };
    document.addEventListener('load', intercept, true);
    return state;
  }, counted);
