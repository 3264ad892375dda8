/** What each card's (i) button says. */

const UNDER_WAY =
  "Work under way is the started jobs that were not signed off by the range's last day, or by today. Worked is their price, shared evenly over their planned working days up to then. It is an estimate, and is added to no other figure.";

export const HOW_COUNTED = {
  tiles: [
    "A completed job counts on the day it was signed off, in the company's time zone. Its value is its quoted price, and its concrete is its measured slabs, footings and kerbs.",
    "The comparison is the range just before, of the same length. Tap it for its own jobs. Arrows appear once the range is over, because half a month is not down on a whole one.",
  ],
  completed: [
    "Each completed job counts once, in the week or month in which it was signed off. Weeks run Monday to Sunday, and the first and last are cut to the range, so the columns add up to the tiles.",
    "Value is the quoted price, ex. tax. Concrete is the measured volume, without waste or excavation.",
  ],
  quoted: [
    "Quoted is the price of every scheduled, in-progress and completed job in the range. Drafts and cancelled jobs are left out.",
    "A completed job counts on its sign-off day, and an open job on its last scheduled day. Still to finish is quoted less completed. It is not profit or cash flow.",
    UNDER_WAY,
  ],
  underWay: UNDER_WAY,
  photos: [
    "A completed job is fully photographed when it has a photo of every stage that the company requires in Settings. A job measured as excavation only, with no concrete booked, needs before and finish. Photos count once they have reached the server.",
    "Jobs in progress can still be fixed, so they show whatever the range. They never miss finish, which sign-off asks for. Ask for photos sends their crew an alert that names the missing stages.",
    "A completed job has a concern when it has a defect photo, or a checklist item that was left unticked. A review does not clear the concern. A defect photo that arrives after a pass makes the job unreviewed again.",
  ],
  status: [
    "Every job is in exactly one range: a completed job by its sign-off day, any other by its last scheduled day, and a draft with no dates by the day it was created.",
    "Values are quoted prices, ex. tax.",
  ],
  quantities: [
    "These figures cover the jobs completed in the range. Slab area is each slab's length × width, to 0.01 m². Kerb and footing are their lengths. A measurement that arrived after sign-off is in none of them.",
    "Poured is their measured slabs, footings and kerbs, without waste. Booked is their concrete orders in m³ that were not cancelled. Spoil is excavation, with bulking, and is never added to concrete.",
    "An overrun is what a job booked beyond its need: its measured concrete with waste, rounded up to 0.2 m³. So ordering what the app recommends is never an overrun.",
    "A job is not measured when it has no measurement, or has concrete booked and only its dig measured. It adds nothing to poured, and cannot show an overrun.",
  ],
} as const;
