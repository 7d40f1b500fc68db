/** The path of each screen that a link in a mail can open. */
export const linkPaths = { Setup: 'setup', Invitation: 'invite', MagicLink: 'magic' } as const;
