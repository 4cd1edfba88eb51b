const CREATE_ROUTE_NAMES = [
  'CreatePhoto',
  'PhotoEditor',
  'SubjectEditor',
  'CreateStory',
  'CreateOptions',
  'ScriptPreview',
];

/** Whether `route` shows the draft. */
export const isCreateRoute = (route) => CREATE_ROUTE_NAMES.includes(route.name);
