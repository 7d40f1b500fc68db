/** A page of the web app. Opening it uses nothing up: only submitting its form does. */
export function appLink(
  publicUrl: string,
  page: 'setup' | 'invite' | 'magic',
  token: string,
): string {
  return `${publicUrl}/app/${page}?token=${token}`;
}
