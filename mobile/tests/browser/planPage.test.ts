import { createMeetupFixture, getPlanPageUrl } from "../support/meetup";
import { listAccessibilityViolations } from "./support/accessibility";
import { openPage, server, setUpBrowser, waitForText } from "./support/browser";

setUpBrowser();

test("the page behind a plan SMS passes axe", async () => {
    const { friend, planMeetup } = await createMeetupFixture(server);
    await planMeetup({
        notifiedFriendIds: [friend.id],
        sharesPartnerName: true,
    });

    const page = await openPage(await getPlanPageUrl(server));

    await waitForText(page, "Lena shared a plan with you");
    expect(await listAccessibilityViolations(page)).toEqual([]);
});
