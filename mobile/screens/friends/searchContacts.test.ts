import { searchContacts } from "./searchContacts";

const contacts = [
    { id: "1", name: "Ayşe Müller", phone: "+49 160 1234564" },
    { id: "2", name: "Deniz Yılmaz-Weiß", phone: "0151 23456782" },
];

test.each([
    ["", ["1", "2"]],
    ["ayse", ["1"]],
    [" MULLER ", ["1"]],
    ["mueller ay", ["1"]],
    ["yilmaz", ["2"]],
    ["weiss", ["2"]],
    ["0160 123", ["1"]],
    ["kim", []],
])("%j finds the contacts %j", (searchText, expectedIds) => {
    expect(searchContacts(contacts, searchText).map(({ id }) => id)).toEqual(
        expectedIds,
    );
});
