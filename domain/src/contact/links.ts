export function isOpenableUrl(url: string): boolean {
  return /^(https?:\/\/|mailto:|tel:|sms:\+?\d+$)/i.test(url);
}

export function buildMailtoUrl(email: string): string {
  return `mailto:${encodeURIComponent(email).replace('%40', '@')}`;
}
