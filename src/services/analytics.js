const EVENT_PROPERTIES = {
  tour_completed: [],
  template_viewed: ['templateId'],
  style_viewed: ['styleId'],
  signed_in: ['method'],
  photo_selected: ['method', 'subjectCount'],
  render_started: ['templateId', 'styleId', 'panelCount', 'captionLang', 'subjectCount'],
  render_canceled: ['panelCount'],
  comic_shared: ['method'],
  comic_exported: ['method'],
  paywall_viewed: [],
  purchase_completed: ['plan'],
};

/** Sends allow-listed events without the session token, and drops every other property. */
export function createAnalytics(apiClient) {
  function trackEvent(name, properties = {}) {
    const allowedKeys = EVENT_PROPERTIES[name];
    if (!allowedKeys) throw new Error(`Analytics event "${name}" is not in the allow list.`);

    const entries = Object.entries(properties).filter(
      ([key, value]) => allowedKeys.includes(key) && value !== null,
    );
    const events = [{ name, properties: Object.fromEntries(entries) }];
    const config = { isAnonymous: true, 'axios-retry': { retries: 0 } };
    // A lost event must not affect the user.
    apiClient.post('/analytics/events', { events }, config).catch(() => {});
  }

  return { trackEvent };
}
