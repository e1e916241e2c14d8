/** What lets a keyboard press a control of a role. On a phone the system sees to that. */
export const keyProps: (role: string) => object | undefined = () => undefined;
