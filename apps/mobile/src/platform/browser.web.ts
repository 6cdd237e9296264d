/** expo-web-browser's pop-up would hand the page a hold on this one through `window.opener`. */
export async function openPage(url: string) {
  window.open(url, '_blank', 'noopener,noreferrer');
}
