import { create } from "axios";

import { deviceFileStore } from "@/services/files/deviceFileStore";

import { uploadPhoto } from "./photos";

test("React Native's FormData encodes the photo as a JPEG file part", async () => {
  const adapter = jest.fn().mockResolvedValue({ status: 201, data: {} });
  const file = await deviceFileStore.createFormPart("draft-photo.jpg", "image/jpeg");

  await uploadPhoto(create({ adapter }), { file, origin: "camera" });

  expect(adapter.mock.calls[0][0].data.getParts()).toMatchObject([
    {
      uri: expect.stringMatching(/^file:.*draft-photo\.jpg$/),
      headers: {
        "content-disposition": 'form-data; name="file"; filename="draft-photo.jpg"',
        "content-type": "image/jpeg",
      },
    },
    { fieldName: "origin", string: "camera" },
  ]);
});
