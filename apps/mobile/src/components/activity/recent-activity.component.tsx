/** The last few transactions, with their heading, inside Home's scroll view. */
export const RecentActivity = () => null;
