import type { IconName } from "@/components/Icon/Icon";
import type { Point } from "./PointList";

export const policyNames = ["rules", "disclaimer", "privacy"] as const;

export type PolicyName = (typeof policyNames)[number];

export const policies: Record<PolicyName, { icon: IconName; points: Point[] }> =
    {
        rules: {
            icon: "handshake",
            points: [
                { name: "beYourself", icon: "badge" },
                { name: "adultsOnly", icon: "18-up-rating" },
                { name: "respect", icon: "front-hand" },
                { name: "noAbuse", icon: "block" },
                { name: "noMoney", icon: "money-off" },
                { name: "discretion", icon: "visibility-off" },
                { name: "enforcement", icon: "flag" },
            ],
        },
        disclaimer: {
            icon: "health-and-safety",
            points: [
                { name: "call112", icon: "call", isDanger: true },
                { name: "alarmLimits", icon: "group" },
                { name: "idLimits", icon: "badge" },
                { name: "companionLimits", icon: "auto-awesome" },
            ],
        },
        privacy: {
            icon: "lock-outline",
            points: [
                { name: "privateFields", icon: "alternate-email" },
                { name: "location", icon: "near-me" },
                { name: "idPrivacy", icon: "badge" },
                { name: "companionPrivacy", icon: "auto-awesome" },
                { name: "friendsPrivacy", icon: "group" },
                { name: "evidence", icon: "flag" },
                { name: "dataControl", icon: "download" },
            ],
        },
    };
