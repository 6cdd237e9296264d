const REQUEST_LINK = /\/ask\/([\da-f]{32})(?!\w)/i;

/** The token of a request's link, if there is one anywhere in the text. */
export const findRequestToken = (text: string) => REQUEST_LINK.exec(text)?.[1];
