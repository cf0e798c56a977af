export interface User {
  id: string;
  email: string | null;
}

export interface Session {
  token: string;
  user: User;
}
