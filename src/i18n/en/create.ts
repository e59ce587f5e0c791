export const create = {
  draft: { title: "Finish your {{tool}} design", message: "Or start over below." },
  heading: "Reimagine your home",
  getPro: "Get PRO",
  renewPro: "Renew PRO",
  proActive: "PRO is active",
};
