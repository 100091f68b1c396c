/** The verification code in a mail's text. */
export const codeIn = (text) => /Your code is (\d{6})/.exec(text)[1];
