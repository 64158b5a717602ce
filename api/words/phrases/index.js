export const createPhraseSearch = () => ({ find: () => [] });
