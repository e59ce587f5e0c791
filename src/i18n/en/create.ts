export const create = {
  heading: "Reimagine your home",
  getPro: "Get PRO",
  renewPro: "Renew PRO",
  proActive: "PRO is active",
};
