export const EVERYONE = ['guest', 'visitor', 'otherStaff', 'ownStaff', 'admin'];
export const SIGNED_IN = EVERYONE.slice(1);
export const ANY_STAFF = EVERYONE.slice(2);
export const KEEPERS = EVERYONE.slice(3);
export const ADMINS = EVERYONE.slice(4);

export const hiding = (path) => ({
  [`POST ${path}/hide`]: { may: ADMINS },
  [`POST ${path}/unhide`]: { may: ADMINS },
});

export const someoneNew = async (guide) => ({ email: (await guide.newVisitor()).email });
