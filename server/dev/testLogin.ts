/** The account that the dev entry creates. */
export const testLogin = { email: 'demo@example.com', password: 'roomglint-demo' };
