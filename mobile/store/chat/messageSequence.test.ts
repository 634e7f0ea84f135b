import { getSyncCursor, mergeMessages } from "./messageSequence";

const buildMessages = (...sequences) =>
    sequences.map((sequence) => ({ sequence }));

test("merging orders by sequence and drops duplicates", () => {
    expect(mergeMessages(buildMessages(2, 5), buildMessages(1, 2, 3))).toEqual(
        buildMessages(1, 2, 3, 5),
    );
});

test.each([
    [[], undefined],
    [[7, 8, 9], 9],
    [[7, 8, 11, 12], 8],
])("the cursor of %j is %s", (sequences, expectedCursor) => {
    expect(getSyncCursor(buildMessages(...sequences))).toBe(expectedCursor);
});
