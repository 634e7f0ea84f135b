/** Submits the last step of the stand-in provider's check at `url`, which sends the signed callback. */
export async function decideIdCheck(url, fields) {
    const sendRequest = globalThis.nodeNetworkGlobals?.fetch ?? fetch;
    const response = await sendRequest(url, {
        method: "POST",
        headers: { "Content-Type": "application/x-www-form-urlencoded" },
        body: new URLSearchParams(fields).toString(),
    });
    expect(await response.text()).toContain("Result sent");
}
