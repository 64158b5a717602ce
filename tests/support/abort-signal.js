// Node's own AbortSignal.timeout takes no notice of Jest's clock. This one runs on setTimeout, as Expo's does on phones.
AbortSignal.timeout = (milliseconds) => {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), milliseconds).unref?.();
  return controller.signal;
};
