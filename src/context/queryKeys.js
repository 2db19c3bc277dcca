export const queryKeys = {
  capture: ['capture'],
  captureList: ['captureList'],
  sharedItems: ['sharedItems'],
  settings: ['settings'],
};
