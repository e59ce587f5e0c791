export const create = {
  heading: "Reimagine your home",
  subheading: "One photo is all it takes.",
  getPro: "Get PRO",
  renewPro: "Renew PRO",
  proActive: "PRO is active",
};
