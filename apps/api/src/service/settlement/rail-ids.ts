/** ISO 20022 allows an id 35 characters, which a UUID fits only without its dashes. */
export const toRailId = (id: string) => id.replaceAll('-', '');

export function fromRailId(railId = '') {
  const parts = /^([\da-f]{8})([\da-f]{4})([\da-f]{4})([\da-f]{4})([\da-f]{12})$/i.exec(railId);
  return parts?.slice(1).join('-').toLowerCase();
}
