import { createAction } from "@reduxjs/toolkit";

/** The server refused the token. Stored data stays, so the same member can sign in again and resume her queues. */
export const sessionExpired = createAction("session/expired");

/** Sign-out, deletion, or sign-in as another member. Every slice that holds a member's data resets on it. */
export const accountDataCleared = createAction("session/accountDataCleared");
