export const create = {
  heading: "See your home, reimagined",
  subheading: "One photo is all it takes.",
  getPro: "Get PRO",
  renewPro: "Renew PRO",
  proActive: "PRO is active",
};
