/** Someone in the household who can be assigned tasks. They have no account. */
export interface Member {
  id: string;
  name: string;
}
