import { describe, expect, test } from "vitest";
import { Garage, miles } from "../testing/garage";
import { postpone } from "./dueChanges";
import { awaitsReading, statusOf } from "./job";

describe("a job by meter alone", () => {
  function doneAt1000() {
    const garage = new Garage({ kind: "meter", meter: 3000 });
    garage.done("2027-01-06", miles(1000));
    return garage;
  }

  test("with no estimate asks for a reading three months after it began, or was last read", () => {
    const garage = new Garage({ kind: "meter", meter: 100 }, undefined, "2027-01-06");
    expect(garage.job("job").remindFrom).toBe("2027-04-06");
    garage.readOn("2027-04-08", 1000);
    expect(garage.job("job").remindFrom).toBe("2027-07-08");
  });

  test("at 20 miles a day is expected in June, and asks for a reading as its last tenth begins", () => {
    const garage = doneAt1000();
    garage.readOn("2027-02-06", 1620);
    expect(garage.job("job")).toMatchObject({
      due: "2027-06-05",
      remindFrom: "2027-05-21",
      isDueEstimated: true,
    });
  });

  test("is made overdue by a reading, and never by the calendar", () => {
    const garage = doneAt1000();
    garage.readOn("2027-02-06", 1620);
    const job = garage.job("job");
    expect([statusOf(job, "2040-01-01"), awaitsReading(job)]).toEqual(["due", true]);
    expect([garage.readOn("2027-03-01", 4001), awaitsReading(garage.job("job"))]).toEqual(["overdue", false]);
  });

  test("read just short of its last tenth does not ask again the next day", () => {
    const garage = doneAt1000();
    garage.readOn("2027-05-21", 3699);
    expect(garage.job("job").remindFrom).toBe("2027-05-29");
  });

  test("done without a reading is expected a whole interval after the work", () => {
    const garage = doneAt1000();
    garage.readOn("2027-02-06", 1620);
    garage.done("2027-06-01");
    expect(garage.due).toBe("2027-10-29");
  });

  test("is quiet while it is postponed, however far past it is", () => {
    const garage = doneAt1000();
    garage.readOn("2027-06-01", 4500);
    garage.move(postpone, "2027-07-01");
    const statuses = ["2027-06-30", "2027-07-01", "2027-07-02"].map((day) =>
      statusOf(garage.job("job"), day),
    );
    expect(statuses).toEqual(["upcoming", "due", "overdue"]);
  });

  test("is no deadline, even if it is critical, so no mail gives it a date", () => {
    const garage = doneAt1000();
    garage.edit({ critical: true });
    expect(garage.job("job")).toMatchObject({ critical: true, isDeadline: false });
  });
});
