export const create = {
  draft: { title: "Finish your {{tool}} design", message: "Or pick a tool to start over." },
  heading: "Reimagine your home",
  getPro: "Get PRO",
  renewPro: "Renew PRO",
  proActive: "PRO is active",
};
