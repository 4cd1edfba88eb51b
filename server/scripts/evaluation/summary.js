import { meanBy, sumBy } from 'es-toolkit';

export function summarizePanels(panels) {
  return {
    panelCount: panels.length,
    firstAttemptPassRate: meanBy(panels, ({ attempts }) => Number(attempts[0].isAcceptable)),
    passRate: meanBy(panels, ({ attempts }) => Number(attempts.at(-1).isAcceptable)),
    retryCount: sumBy(panels, ({ attempts }) => attempts.length - 1),
    secondsPerPanel: meanBy(panels, ({ seconds }) => seconds),
  };
}

export function formatSummary(panels) {
  if (panels.length === 0) return 'no panels';
  const summary = summarizePanels(panels);
  const formatRate = (rate) => `${Math.round(rate * 100)}%`;
  return [
    `${summary.panelCount} panels`,
    `review pass rate ${formatRate(summary.passRate)} (first attempt ${formatRate(summary.firstAttemptPassRate)})`,
    `retries ${summary.retryCount}`,
    `${summary.secondsPerPanel.toFixed(1)} s per panel`,
  ].join(', ');
}
