/** expo-web-browser's pop-up would give the other page access to this one through `window.opener`. */
export async function openPage(url: string) {
  window.open(url, '_blank', 'noopener,noreferrer');
}
