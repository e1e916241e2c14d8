/** Calls back when another running copy of the app stores a value. A phone runs only one. */
export const onStoredElsewhere: (key: string, listener: () => void) => void = () => undefined;
