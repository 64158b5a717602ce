const refuse = async () => {
  throw new Error('This build has no store');
};

/** `Entitlements` for a build that sells nothing. It never answers, so it never grants or ends Pro. */
export const noStore = {
  id: 'none',
  getProducts: refuse,
  purchase: refuse,
  restore: refuse,
  current: refuse,
  subscribe: () => () => {},
};
