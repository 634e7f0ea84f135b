/** Returns the storage entries of a device on which `user` has signed in. */
export async function buildSessionEntries(user) {
    const account = {
        me: JSON.stringify(await user.get("/me")),
        _persist: JSON.stringify({ version: 1, rehydrated: true }),
    };
    return {
        fakeKeychain: user.token,
        "persist:account": JSON.stringify(account),
    };
}
